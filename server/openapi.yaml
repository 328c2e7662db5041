openapi: 3.0.3
info:
  title: Fettle API
  version: 1.0.0
  description: >-
    The contract between the app and the server, with one file per feature under openapi/. The
    server validates every request against it, and the app's API types are generated from it.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }

paths:
  /health: { $ref: './openapi/health.yaml#/paths/health' }

  /auth/signup: { $ref: './openapi/auth.yaml#/paths/signup' }
  /auth/login: { $ref: './openapi/auth.yaml#/paths/login' }
  /auth/logout: { $ref: './openapi/auth.yaml#/paths/logout' }
  /auth/magic: { $ref: './openapi/auth.yaml#/paths/magicLink' }
  /auth/magic/open: { $ref: './openapi/auth.yaml#/paths/magicLinkPage' }
  /auth/magic/verify: { $ref: './openapi/auth.yaml#/paths/magicLinkVerification' }
  /me/password: { $ref: './openapi/auth.yaml#/paths/password' }

  /me: { $ref: './openapi/accounts.yaml#/paths/profile' }
  /me/export: { $ref: './openapi/accounts.yaml#/paths/export' }
  /me/push-token: { $ref: './openapi/accounts.yaml#/paths/pushToken' }

  /clubs: { $ref: './openapi/clubs.yaml#/paths/clubs' }
  /clubs/join: { $ref: './openapi/clubs.yaml#/paths/join' }
  /clubs/{id}: { $ref: './openapi/clubs.yaml#/paths/club' }
  /clubs/{id}/join-code: { $ref: './openapi/clubs.yaml#/paths/joinCode' }
  /clubs/{id}/transfer: { $ref: './openapi/clubs.yaml#/paths/transfer' }
  /join/{code}: { $ref: './openapi/clubs.yaml#/paths/joinPage' }

  /memberships: { $ref: './openapi/memberships.yaml#/paths/memberships' }
  /memberships/activate: { $ref: './openapi/memberships.yaml#/paths/activation' }
  /memberships/{id}: { $ref: './openapi/memberships.yaml#/paths/membership' }
  /me/membership: { $ref: './openapi/memberships.yaml#/paths/ownMembership' }

  /teams: { $ref: './openapi/teams.yaml#/paths/teams' }
  /teams/{id}: { $ref: './openapi/teams.yaml#/paths/team' }
  /teams/{id}/members: { $ref: './openapi/teams.yaml#/paths/teamMembers' }

  /templates: { $ref: './openapi/templates.yaml#/paths/templates' }
  /templates/{id}: { $ref: './openapi/templates.yaml#/paths/template' }

  /task-batches: { $ref: './openapi/task-batches.yaml#/paths/taskBatches' }
  /task-batches/{id}: { $ref: './openapi/task-batches.yaml#/paths/taskBatch' }
  /task-batches/{id}/withdraw: { $ref: './openapi/task-batches.yaml#/paths/withdrawal' }
  /task-batches/{id}/nudges: { $ref: './openapi/task-batches.yaml#/paths/nudges' }
  /task-assignments/{id}/excuse: { $ref: './openapi/task-batches.yaml#/paths/excuse' }

  /teams/{id}/task-batches: { $ref: './openapi/compliance.yaml#/paths/teamTaskBatches' }
  /teams/{id}/compliance: { $ref: './openapi/compliance.yaml#/paths/compliance' }
  /teams/{id}/compliance.csv: { $ref: './openapi/compliance.yaml#/paths/complianceCsv' }
  /athletes/{id}/task-history: { $ref: './openapi/compliance.yaml#/paths/taskHistory' }

  /task-assignments: { $ref: './openapi/task-assignments.yaml#/paths/taskAssignments' }
  /task-assignments/{id}: { $ref: './openapi/task-assignments.yaml#/paths/taskAssignment' }
  /task-assignments/{id}/complete: { $ref: './openapi/task-assignments.yaml#/paths/completion' }
  /task-assignments/{id}/undo: { $ref: './openapi/task-assignments.yaml#/paths/undo' }

  /check-ins: { $ref: './openapi/check-ins.yaml#/paths/checkIns' }
  /me/today: { $ref: './openapi/check-ins.yaml#/paths/today' }
  /teams/{id}/squad: { $ref: './openapi/check-ins.yaml#/paths/squad' }
  /athletes/{id}/trends: { $ref: './openapi/check-ins.yaml#/paths/trends' }

  /metrics: { $ref: './openapi/metrics.yaml#/paths/metrics' }
  /metrics/sync: { $ref: './openapi/metrics.yaml#/paths/sync' }
  /metrics/{id}: { $ref: './openapi/metrics.yaml#/paths/metric' }
  /athletes/{id}/metrics: { $ref: './openapi/metrics.yaml#/paths/athleteMetrics' }
  /athletes/{id}/metrics/{type}: { $ref: './openapi/metrics.yaml#/paths/metricHistory' }
