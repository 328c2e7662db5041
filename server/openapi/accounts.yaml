paths:
  profile:
    get:
      operationId: getProfile
      summary: The caller's profile, membership and teams
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Profile' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: updateProfile
      summary: Change the given profile fields
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { $ref: ./common.yaml#/schemas/Name }
                sport: { type: string, nullable: true, maxLength: 80 }
                locale: { $ref: ./common.yaml#/schemas/Locale }
                reminderTime: { $ref: '#/schemas/ReminderTime' }
                healthSyncEnabled: { type: boolean }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Profile' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteAccount
      summary: Erase the caller's personal records and sessions
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  export:
    get:
      operationId: exportAccount
      summary: Every record about the caller
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                additionalProperties: true
                type: object
                required: [exportedAt]
                properties: { exportedAt: { $ref: ./common.yaml#/schemas/Timestamp } }
        default: { $ref: ./common.yaml#/responses/Error }
  pushToken:
    put:
      operationId: registerPushToken
      summary: Store the device's push token
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, minLength: 1, maxLength: 512 }
                platform: { type: string, enum: [android, ios] }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  ReminderTime:
    type: string
    nullable: true
    pattern: ^([01]\d|2[0-3]):[0-5]\d$
    description: Local time of the daily check-in reminder. Null turns reminders off.
  Profile:
    type: object
    required:
      [
        id,
        email,
        displayName,
        sport,
        locale,
        reminderTime,
        healthSyncEnabled,
        hasPassword,
        isCurrentPasswordRequired,
        membership,
        teams,
        coachNames,
      ]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      email: { type: string }
      displayName:
        type: string
        nullable: true
        description: Null until a user who signed up by magic link gives a name.
      sport: { type: string, nullable: true }
      locale: { $ref: ./common.yaml#/schemas/Locale }
      reminderTime: { $ref: '#/schemas/ReminderTime' }
      healthSyncEnabled: { type: boolean }
      hasPassword: { type: boolean }
      isCurrentPasswordRequired:
        type: boolean
        description: False without a password, and shortly after signing in by magic link.
      membership:
        nullable: true
        type: object
        required: [id, role, state, club]
        properties:
          id: { $ref: ./common.yaml#/schemas/Uuid }
          role: { $ref: ./memberships.yaml#/schemas/Role }
          state: { $ref: ./memberships.yaml#/schemas/MembershipState }
          club:
            type: object
            required: [id, name, timezone]
            properties:
              id: { $ref: ./common.yaml#/schemas/Uuid }
              name: { type: string }
              timezone: { type: string }
      teams:
        type: array
        description: Empty unless the membership is active.
        items:
          type: object
          required: [id, name, kind]
          properties:
            id: { $ref: ./common.yaml#/schemas/Uuid }
            name: { type: string }
            kind: { type: string, enum: [coach, athlete] }
      coachNames:
        type: array
        description: The coaches who can see the athlete's data.
        items: { type: string }
