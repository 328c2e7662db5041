paths:
  taskAssignments:
    get:
      operationId: listOwnAssignments
      summary: Open tasks by deadline, or done and excused tasks, newest first (athlete)
      parameters:
        - name: completed
          in: query
          required: true
          schema: { type: boolean }
        - { $ref: ./common.yaml#/parameters/Cursor }
        - { $ref: ./common.yaml#/parameters/Limit }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/TaskAssignment' } }
                  nextCursor: { $ref: ./common.yaml#/schemas/NextCursor }
        default: { $ref: ./common.yaml#/responses/Error }
  taskAssignment:
    get:
      operationId: getOwnAssignment
      summary: One task (athlete)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskAssignment' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  completion:
    post:
      operationId: completeAssignment
      summary: Mark a task done (athlete)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - { $ref: ./common.yaml#/schemas/Operation }
                - type: object
                  properties:
                    effort: { type: integer, nullable: true, minimum: 1, maximum: 5 }
                    comment: { $ref: ./common.yaml#/schemas/Note }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskAssignment' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  undo:
    post:
      operationId: undoCompletion
      summary: Undo a completion (athlete)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: ./common.yaml#/schemas/Operation } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TaskAssignment' } } }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  AssignmentState: { type: string, enum: [open, overdue_open, done, excused] }
  TaskAssignment:
    allOf:
      - { $ref: ./common.yaml#/schemas/Exercise }
      - type: object
        required:
          [
            id,
            batchId,
            teamName,
            coachName,
            createdAt,
            deadline,
            state,
            isLate,
            completedAt,
            effort,
            comment,
            undoExpiresAt,
            nudge,
          ]
        properties:
          id: { $ref: ./common.yaml#/schemas/Uuid }
          batchId: { $ref: ./common.yaml#/schemas/Uuid }
          teamName: { type: string }
          coachName:
            type: string
            nullable: true
            description: Null once the coach has deleted their account.
          createdAt: { $ref: ./common.yaml#/schemas/Timestamp }
          deadline: { $ref: ./common.yaml#/schemas/NullableTimestamp }
          state: { $ref: '#/schemas/AssignmentState' }
          isLate: { type: boolean }
          completedAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
          effort: { type: integer, nullable: true }
          comment: { type: string, nullable: true }
          undoExpiresAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
          nudge:
            description: The latest nudge, while the task is open.
            nullable: true
            type: object
            required: [coachName, sentAt]
            properties:
              coachName: { type: string, nullable: true }
              sentAt: { $ref: ./common.yaml#/schemas/Timestamp }
