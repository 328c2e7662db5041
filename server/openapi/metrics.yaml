paths:
  metrics:
    post:
      operationId: addManualMetric
      summary: Store a typed value under the id `operationId` (athlete)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - { $ref: ./common.yaml#/schemas/Operation }
                - type: object
                  required: [type, value, localDate, tz]
                  properties:
                    type: { $ref: '#/schemas/MetricType' }
                    value: { type: number }
                    localDate: { $ref: ./common.yaml#/schemas/LocalDate }
                    tz: { $ref: ./common.yaml#/schemas/TimeZone }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [metric]
                properties:
                  metric:
                    description: Null when a repeated operation finds the value deleted.
                    oneOf:
                      - { $ref: '#/schemas/HealthMetric' }
                      - { type: object, nullable: true, enum: [null] }
        default: { $ref: ./common.yaml#/responses/Error }
  sync:
    post:
      operationId: syncMetrics
      summary: Upsert Health Connect readings by `externalId`, skipping out-of-range ones (athlete)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 500
                  items:
                    type: object
                    required: [externalId, type, value, measuredAt, localDate]
                    properties:
                      externalId: { type: string, minLength: 1, maxLength: 200 }
                      type: { $ref: '#/schemas/MetricType' }
                      value: { type: number }
                      measuredAt: { $ref: ./common.yaml#/schemas/Timestamp }
                      localDate: { $ref: ./common.yaml#/schemas/LocalDate }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [storedCount, skippedCount]
                properties:
                  storedCount: { type: integer, description: Rows inserted or changed. }
                  skippedCount:
                    type: integer
                    description: Readings that are out of range, 0 or in the future.
        default: { $ref: ./common.yaml#/responses/Error }
  metric:
    delete:
      operationId: deleteManualMetric
      summary: Delete a typed value (athlete)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '204': { $ref: ./common.yaml#/responses/NoContent }
        default: { $ref: ./common.yaml#/responses/Error }
  athleteMetrics:
    get:
      operationId: getMetricSummaries
      summary: Latest value and 90 daily values per type that has data (the athlete or a coach of theirs)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties: { items: { type: array, items: { $ref: '#/schemas/MetricSummary' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  metricHistory:
    get:
      operationId: listMetricHistory
      summary: Readings of one type, newest first (the athlete or a coach of theirs)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
        - name: type
          in: path
          required: true
          schema: { $ref: '#/schemas/MetricType' }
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
                  items: { type: array, items: { $ref: '#/schemas/HealthMetric' } }
                  nextCursor: { $ref: ./common.yaml#/schemas/NextCursor }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  MetricType:
    type: string
    enum: [sleep_minutes, resting_hr, heart_rate, active_energy_kcal, vo2max]
  HealthMetric:
    type: object
    required: [id, type, value, unit, measuredAt, localDate, source]
    properties:
      id: { $ref: ./common.yaml#/schemas/Uuid }
      type: { $ref: '#/schemas/MetricType' }
      value: { type: number }
      unit: { type: string }
      measuredAt: { $ref: ./common.yaml#/schemas/Timestamp }
      localDate: { $ref: ./common.yaml#/schemas/LocalDate }
      source: { type: string, enum: [health_connect, manual] }
  MetricSummary:
    type: object
    required: [type, latest, days]
    properties:
      type: { $ref: '#/schemas/MetricType' }
      latest: { $ref: '#/schemas/HealthMetric' }
      days:
        type: array
        description: Oldest first; dates without data are absent.
        items:
          type: object
          required: [localDate, value]
          properties:
            localDate: { $ref: ./common.yaml#/schemas/LocalDate }
            value: { type: number }
