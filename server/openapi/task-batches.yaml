paths:
  taskBatches:
    post:
      operationId: createTaskBatch
      summary: Send a task; a repeated `id` returns the first batch (coach)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - { $ref: ./common.yaml#/schemas/ExerciseInput }
                - type: object
                  required: [id, teamId]
                  properties:
                    id: { $ref: ./common.yaml#/schemas/Uuid }
                    teamId: { $ref: ./common.yaml#/schemas/Uuid }
                    athleteIds:
                      type: array
                      description: Absent for the whole team.
                      maxItems: 500
                      uniqueItems: true
                      items: { $ref: ./common.yaml#/schemas/Uuid }
                    deadline: { $ref: ./common.yaml#/schemas/NullableTimestamp }
                    templateId: { $ref: ./common.yaml#/schemas/Uuid }
      responses:
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/schemas/TaskBatch' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  taskBatch:
    get:
      operationId: getTaskBatch
      summary: A task with its assignments (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskBatch' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: updateTaskBatch
      summary: Replace the content, the deadline or both (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                exercise: { $ref: ./common.yaml#/schemas/ExerciseInput }
                deadline: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskBatch' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  withdrawal:
    post:
      operationId: withdrawTaskBatch
      summary: Withdraw a task (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskBatch' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  nudges:
    post:
      operationId: nudgeAthletes
      summary: Remind the open and overdue athletes, or one of them (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { athleteId: { $ref: ./common.yaml#/schemas/Uuid } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/NudgeResult' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  excuse:
    put:
      operationId: excuseAssignment
      summary: Excuse an athlete who has not completed the task (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskBatch' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: reverseExcuse
      summary: Reverse an excuse (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskBatch' } } }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  TaskCounts:
    description: '`done + open + overdue = total`. `late` is part of `done`. Athletes who left the team are not counted.'
    type: object
    required: [done, open, overdue, total, late, excused]
    properties:
      done: { type: integer }
      open: { type: integer }
      overdue: { type: integer }
      total: { type: integer }
      late: { type: integer }
      excused: { type: integer }
  TaskBatchSummary:
    type: object
    required: [id, title, isWholeTeam, deadline, createdAt, withdrawnAt, counts]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      title: { type: string }
      isWholeTeam: { type: boolean }
      deadline: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      createdAt: { $ref: ./common.yaml#/schemas/Timestamp }
      withdrawnAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      counts: { $ref: '#/schemas/TaskCounts' }
  TaskBatch:
    allOf:
      - { $ref: ./common.yaml#/schemas/Exercise }
      - { $ref: '#/schemas/TaskBatchSummary' }
      - type: object
        required: [teamId, teamName, coachName, averageEffort, localDate, assignments]
        properties:
          teamId: { $ref: ./common.yaml#/schemas/Uuid }
          teamName: { type: string }
          coachName:
            type: string
            nullable: true
            description: Null once the coach has deleted their account.
          averageEffort: { type: number, nullable: true }
          localDate:
            description: Today in the club's time zone, the date of each `wellnessStatus`.
            allOf: [{ $ref: ./common.yaml#/schemas/LocalDate }]
          assignments:
            type: array
            description: Athletes active in the team, by name.
            items: { $ref: '#/schemas/BatchAssignment' }
  BatchAssignment:
    type: object
    required:
      [
        id,
        athleteId,
        displayName,
        state,
        isLate,
        completedAt,
        effort,
        comment,
        nudgedAt,
        wellnessStatus,
      ]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      athleteId: { $ref: ./common.yaml#/schemas/Uuid }
      displayName: { type: string }
      state: { $ref: ./task-assignments.yaml#/schemas/AssignmentState }
      isLate: { type: boolean }
      completedAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      effort: { type: integer, nullable: true }
      comment: { type: string, nullable: true }
      nudgedAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      wellnessStatus: { $ref: ./common.yaml#/schemas/NullableWellnessStatus }
  NudgeResult:
    type: object
    required: [sentCount, skipped]
    properties:
      sentCount: { type: integer }
      skipped:
        type: array
        items:
          type: object
          required: [athleteId, displayName, reason]
          properties:
            athleteId: { $ref: ./common.yaml#/schemas/Uuid }
            displayName: { type: string }
            reason: { type: string, enum: [cooldown, daily_limit, send_failed] }
