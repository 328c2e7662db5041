paths:
  memberships:
    get:
      operationId: listMemberships
      summary: The club's members by name (manager)
      description: '`pending` lists pending, then rejected requests. `coaches` (with the manager) and `athletes` list active, then deactivated members.'
      parameters:
        - name: group
          in: query
          required: true
          schema: { type: string, enum: [pending, coaches, athletes] }
        - name: search
          in: query
          schema: { type: string, maxLength: 80 }
          allowReserved: true
          allowEmptyValue: true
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
                  items: { type: array, items: { $ref: '#/schemas/Membership' } }
                  nextCursor: { $ref: ./common.yaml#/schemas/NextCursor }
        default: { $ref: ./common.yaml#/responses/Error }
  activation:
    post:
      operationId: activateMemberships
      summary: Activate several members and add them to teams (manager)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [membershipIds]
              properties:
                membershipIds:
                  type: array
                  minItems: 1
                  maxItems: 500
                  uniqueItems: true
                  items: { $ref: ./common.yaml#/schemas/Uuid }
                teamIds: { $ref: '#/schemas/TeamIds' }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  membership:
    patch:
      operationId: updateMembership
      summary: Change a member's state, role or teams (manager)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                state: { type: string, enum: [active, rejected, deactivated] }
                role: { type: string, enum: [coach, athlete] }
                teamIds: { $ref: '#/schemas/TeamIds' }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Membership' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  ownMembership:
    delete:
      operationId: leaveClub
      summary: Cancel the caller's request, or leave the club
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  Role: { type: string, enum: [manager, coach, athlete] }
  MembershipState: { type: string, enum: [pending, active, rejected, deactivated] }
  TeamIds:
    type: array
    maxItems: 100
    uniqueItems: true
    items: { $ref: ./common.yaml#/schemas/Uuid }
  Membership:
    type: object
    required: [id, userId, displayName, email, role, state, requestedAt, decidedAt, teams]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      userId: { $ref: ./common.yaml#/schemas/Uuid }
      displayName: { type: string }
      email: { type: string }
      role: { $ref: '#/schemas/Role' }
      state: { $ref: '#/schemas/MembershipState' }
      requestedAt: { $ref: ./common.yaml#/schemas/Timestamp }
      decidedAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      teams:
        type: array
        items:
          type: object
          required: [id, name]
          properties: { id: { $ref: ./common.yaml#/schemas/Uuid }, name: { type: string } }
