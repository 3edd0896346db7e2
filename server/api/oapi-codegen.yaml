package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [OCR, PDF, GST, YTD, FBT]
compatibility:
  # Embeds the structs of an allOf instead of copying their fields, so that a handler fills shared fields once.
  schema-merging-behavior: v1
