paths:
  teams:
    get:
      operationId: listTeams
      summary: The club's teams by name (manager)
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties: { items: { type: array, items: { $ref: '#/schemas/Team' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    post:
      operationId: createTeam
      summary: Create a team (manager)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties: { name: { $ref: ./common.yaml#/schemas/Name } }
      responses:
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/schemas/Team' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  team:
    get:
      operationId: getTeam
      summary: A team with its active members (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TeamDetail' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: renameTeam
      summary: Rename a team (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties: { name: { $ref: ./common.yaml#/schemas/Name } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TeamDetail' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteTeam
      summary: Delete a team and withdraw its tasks (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  teamMembers:
    patch:
      operationId: updateTeamMembers
      summary: Add and remove active members; the manager joins as a coach (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                addUserIds:
                  type: array
                  maxItems: 600
                  uniqueItems: true
                  items: { $ref: ./common.yaml#/schemas/Uuid }
                removeUserIds:
                  type: array
                  maxItems: 600
                  uniqueItems: true
                  items: { $ref: ./common.yaml#/schemas/Uuid }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/TeamDetail' } } }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  Team:
    type: object
    required: [id, name, athleteCount, coachNames]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      name: { type: string }
      athleteCount: { type: integer }
      coachNames: { type: array, items: { type: string } }
  TeamDetail:
    type: object
    required: [id, name, members]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      name: { type: string }
      members:
        type: array
        items:
          type: object
          required: [userId, displayName, kind]
          properties:
            userId: { $ref: ./common.yaml#/schemas/Uuid }
            displayName: { type: string }
            kind: { type: string, enum: [coach, athlete] }
