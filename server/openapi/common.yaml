parameters:
  Id: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Uuid' } }
  Cursor:
    {
      name: cursor,
      in: query,
      description: '`nextCursor` of the previous page.',
      schema: { type: string, maxLength: 600 },
    }
  Limit:
    { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 30 } }

responses:
  NoContent: { description: Done. }
  Error:
    description: The request was refused or failed.
    content: { application/json: { schema: { $ref: '#/schemas/Error' } } }
  HtmlPage:
    description: A page that opens the app.
    content: { text/html: { schema: { type: string } } }

schemas:
  Error:
    type: object
    required: [code, message]
    properties:
      code: { type: string, description: A key of the catalogue in src/http/errors.js. }
      message: { type: string }
      fieldErrors:
        description: Reason code by field path, such as `title` or `steps.2`.
        type: object
        additionalProperties: { type: string }
      retryAfterSec: { type: integer }
  Uuid: { type: string, pattern: '^[0-9a-f]{8}-([0-9a-f]{4}-){3}[0-9a-f]{12}$' }
  Timestamp:
    {
      type: string,
      format: date-time,
      pattern: '^(19|20)\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$',
    }
  NullableTimestamp:
    {
      type: string,
      nullable: true,
      format: date-time,
      pattern: '^(19|20)\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$',
    }
  LocalDate: { type: string, format: date, pattern: '^(19|20)' }
  TimeZone: { type: string, format: time-zone, maxLength: 64, description: An IANA time zone name. }
  Name: { type: string, minLength: 1, maxLength: 80 }
  Note: { type: string, nullable: true, maxLength: 280 }
  Locale: { type: string, enum: [en, de, es] }
  NextCursor: { type: string, description: Absent on the last page. }
  WellnessStatus: { type: string, enum: [green, amber, red] }
  NullableWellnessStatus: { type: string, nullable: true, enum: [green, amber, red, null] }
  Operation:
    description: >-
      The envelope of a write that the app can queue offline. A repeated `operationId` changes
      nothing and returns the current state.
    type: object
    required: [operationId, occurredAt, sentAt]
    properties:
      operationId: { $ref: '#/schemas/Uuid' }
      occurredAt: { $ref: '#/schemas/Timestamp' }
      sentAt: { $ref: '#/schemas/Timestamp' }
  ExerciseInput:
    description: The content shared by templates and task batches.
    type: object
    required: [title]
    properties:
      title: { type: string, minLength: 1, maxLength: 120 }
      description: { type: string, maxLength: 2000 }
      videoUrl:
        {
          type: string,
          nullable: true,
          maxLength: 2000,
          description: 'A link without a scheme, or with `http://`, is stored as HTTPS.',
        }
      steps: { type: array, maxItems: 30, items: { type: string, minLength: 1, maxLength: 300 } }
      sets: { type: integer, nullable: true, minimum: 1, maximum: 99 }
      reps: { type: integer, nullable: true, minimum: 1, maximum: 999 }
      durationSec: { type: integer, nullable: true, minimum: 1, maximum: 36000 }
  Exercise:
    allOf:
      - $ref: '#/schemas/ExerciseInput'
      - { type: object, required: [description, videoUrl, steps, sets, reps, durationSec] }
  CompletionRate:
    description: The 30-day rate and its terms. `late` is part of `done`; `open` counts tasks without a deadline.
    type: object
    required: [completionRate, done, late, overdue, open, total]
    properties:
      completionRate: { type: integer, nullable: true, minimum: 0, maximum: 100 }
      done: { type: integer }
      late: { type: integer }
      overdue: { type: integer }
      open: { type: integer }
      total: { type: integer }
