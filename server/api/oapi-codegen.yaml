package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [OCR, PDF, GST, YTD, FBT]
