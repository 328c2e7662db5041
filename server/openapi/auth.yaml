paths:
  signup:
    post:
      operationId: signUp
      summary: Create an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, displayName]
              properties:
                email: { $ref: '#/schemas/Email' }
                password: { $ref: '#/schemas/Password' }
                displayName: { $ref: ./common.yaml#/schemas/Name }
                locale: { $ref: ./common.yaml#/schemas/Locale }
      responses:
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/schemas/Session' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  login:
    post:
      operationId: logIn
      summary: Create a session with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/schemas/Email' }
                password: { type: string, minLength: 1, maxLength: 128 }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Session' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  logout:
    post:
      operationId: logOut
      summary: Revoke the caller's session
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  magicLink:
    post:
      operationId: requestMagicLink
      summary: E-mail a single-use sign-in link; the answer is the same for every address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/schemas/Email' }
                locale: { $ref: ./common.yaml#/schemas/Locale }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  magicLinkPage:
    get:
      operationId: getMagicLinkPage
      summary: The page that the e-mail links to; it does not consume the token
      security: []
      # Mail and chat apps append tracking parameters to links.
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: token
          in: query
          required: true
          schema: { $ref: '#/schemas/MagicToken' }
      responses:
        '200': { $ref: ./common.yaml#/responses/HtmlPage }
        default: { $ref: ./common.yaml#/responses/Error }
  magicLinkVerification:
    post:
      operationId: verifyMagicLink
      summary: Consume a magic token and create a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties: { token: { $ref: '#/schemas/MagicToken' } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/schemas/Session' }
                  - type: object
                    required: [wasPasswordRevoked]
                    properties:
                      wasPasswordRevoked:
                        type: boolean
                        description: This first proof of the address revoked an earlier password and its sessions.
        default: { $ref: ./common.yaml#/responses/Error }
  password:
    put:
      operationId: setPassword
      summary: Set the password and revoke the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { $ref: '#/schemas/Password' }
                currentPassword: { type: string, maxLength: 128 }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  Email:
    type: string
    maxLength: 254
    pattern: ^[^\s@,;:<>()"\\]+@[^\s@,;:<>()"\\]+\.[^\s@,;:<>()"\\.]+$
  Password: { type: string, minLength: 8, maxLength: 128 }
  MagicToken: { type: string, pattern: '^[\w-]{1,128}$' }
  Session:
    type: object
    required: [token, user]
    properties:
      token: { type: string }
      user:
        type: object
        required: [id]
        properties: { id: { $ref: ./common.yaml#/schemas/Uuid } }
