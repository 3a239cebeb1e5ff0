version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
    gosec:
      excludes:
        - G104 # errcheck reports unhandled errors.
  exclusions:
    presets: [std-error-handling]
    rules:
      # Fixtures and child processes take their input from the developer.
      - path: (_test\.go|^bench/|^dev/)
        linters: [gosec]
formatters:
  enable: [gofmt]
