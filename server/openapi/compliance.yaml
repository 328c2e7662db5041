paths:
  teamTaskBatches:
    get:
      operationId: listTeamTaskBatches
      summary: The team's tasks, newest first (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
        - { $ref: ./common.yaml#/parameters/Cursor }
        - { $ref: ./common.yaml#/parameters/Limit }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [summary, items]
                properties:
                  summary: { $ref: '#/schemas/TeamSummary' }
                  items:
                    type: array
                    items: { $ref: ./task-batches.yaml#/schemas/TaskBatchSummary }
                  nextCursor: { $ref: ./common.yaml#/schemas/NextCursor }
        default: { $ref: ./common.yaml#/responses/Error }
  compliance:
    get:
      operationId: getCompliance
      summary: The 30-day rate per athlete, lowest first (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [summary, items]
                properties:
                  summary: { $ref: '#/schemas/TeamSummary' }
                  items: { type: array, items: { $ref: '#/schemas/AthleteCompliance' } }
        default: { $ref: ./common.yaml#/responses/Error }
  complianceCsv:
    get:
      operationId: exportCompliance
      summary: One row per assignment, in the coach's language (coach)
      description: Leaves out withdrawn tasks and athletes who are no longer active in the team.
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: ./common.yaml#/responses/Error }
  taskHistory:
    get:
      operationId: listAthleteTaskHistory
      summary: An athlete's tasks in the coach's teams, newest first (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
        - { $ref: ./common.yaml#/parameters/Cursor }
        - { $ref: ./common.yaml#/parameters/Limit }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [rate, items]
                properties:
                  rate: { $ref: ./common.yaml#/schemas/CompletionRate }
                  items:
                    type: array
                    items: { $ref: ./task-assignments.yaml#/schemas/TaskAssignment }
                  nextCursor: { $ref: ./common.yaml#/schemas/NextCursor }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  TeamSummary:
    type: object
    required: [completionRate, inProgressCount, overdueCount]
    properties:
      completionRate: { type: integer, nullable: true }
      inProgressCount:
        type: integer
        description: Tasks of the last 30 days, or due later, with an open assignment that is not overdue.
      overdueCount:
        type: integer
        description: Overdue assignments of the last 30 days.
  AthleteCompliance:
    allOf:
      - type: object
        required: [athleteId, displayName]
        properties:
          athleteId: { $ref: ./common.yaml#/schemas/Uuid }
          displayName: { type: string }
      - { $ref: ./common.yaml#/schemas/CompletionRate }
