paths:
  templates:
    get:
      operationId: listTemplates
      summary: The coach's templates, most recently used or edited first
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, maxItems: 200, items: { $ref: '#/schemas/Template' } }
        default: { $ref: ./common.yaml#/responses/Error }
  template:
    put:
      operationId: saveTemplate
      summary: Create or replace a template under a client-generated id (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: ./common.yaml#/schemas/ExerciseInput } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Template' } } }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteTemplate
      summary: Delete a template; sent tasks keep their copy (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  Template:
    allOf:
      - { $ref: ./common.yaml#/schemas/Exercise }
      - type: object
        required: [id]
        properties: { id: { $ref: ./common.yaml#/schemas/Uuid } }
