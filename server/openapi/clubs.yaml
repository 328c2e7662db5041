paths:
  clubs:
    post:
      operationId: createClub
      summary: Create a club with the caller as its manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, country, timezone]
              properties:
                name: { $ref: ./common.yaml#/schemas/Name }
                country: { $ref: '#/schemas/Country' }
                timezone: { $ref: ./common.yaml#/schemas/TimeZone }
      responses:
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/schemas/Club' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  join:
    post:
      operationId: joinClub
      summary: Request membership with a join code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, role]
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 200
                  description: Case, spaces and hyphens are ignored.
                role: { type: string, enum: [athlete, coach] }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema:
                type: object
                required: [id, state]
                properties:
                  id: { $ref: ./common.yaml#/schemas/Uuid }
                  state: { $ref: ./memberships.yaml#/schemas/MembershipState }
        default: { $ref: ./common.yaml#/responses/Error }
  club:
    get:
      operationId: getClub
      summary: The club dashboard (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Club' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: updateClub
      summary: Change the name or time zone (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: { $ref: ./common.yaml#/schemas/Name }
                timezone: { $ref: ./common.yaml#/schemas/TimeZone }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Club' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: closeClub
      summary: Close a club that has no other active member (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  joinCode:
    post:
      operationId: regenerateJoinCode
      summary: Replace the join code (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Club' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  transfer:
    post:
      operationId: transferManagerRole
      summary: Hand the manager role to an active coach (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [membershipId]
              properties: { membershipId: { $ref: ./common.yaml#/schemas/Uuid } }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  joinPage:
    get:
      operationId: getJoinPage
      summary: The page behind the QR code; it does not look the code up
      security: []
      # Mail and chat apps append tracking parameters to links.
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: code
          in: path
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9]{8}$' }
      responses:
        '200': { $ref: ./common.yaml#/responses/HtmlPage }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  Country:
    type: string
    pattern: ^[A-Z]{2}$
    description: ISO 3166-1 alpha-2.
  Club:
    type: object
    required: [id, name, country, timezone, joinCode, joinUrl, counts]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      name: { type: string }
      country: { $ref: '#/schemas/Country' }
      timezone: { type: string }
      joinCode: { type: string }
      joinUrl: { type: string }
      counts:
        description: '`coaches` and `athletes` count active members without the manager.'
        type: object
        required: [pending, coaches, athletes, teams, athletesWithoutTeam, teamsWithoutCoach]
        properties:
          pending: { type: integer }
          coaches: { type: integer }
          athletes: { type: integer }
          teams: { type: integer }
          athletesWithoutTeam: { type: integer }
          teamsWithoutCoach: { type: integer }
