version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - depguard
    - gocritic
    - nilerr
    - revive
    - rowserrcheck
    - sloglint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: halbahi/server/dev
              desc: the production server must build with dev/ deleted
  exclusions:
    presets: [comments, std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [halbahi/server]
