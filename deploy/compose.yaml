# One Linux host. Every service shares its network, and only nginx listens beyond loopback.
# Addresses therefore survive a restart, and 10,000 sockets need no address translation.
name: safety-alert

x-service: &service
  network_mode: host
  restart: unless-stopped
  logging:
    driver: local
  ulimits:
    nofile: 65536

x-database-url: &database-url postgresql://safety_alert:${POSTGRES_PASSWORD:?}@127.0.0.1/safety_alert

# Of PostgreSQL's 100 connections, five servers use up to 11 each and the worker up to 10.
x-backend: &backend
  <<: *service
  image: safety-alert
  pull_policy: never
  init: true
  read_only: true
  cap_drop: [ALL]
  tmpfs: [/tmp]
  env_file: .env
  environment:
    DATABASE_URL: *database-url
    CELERY_BROKER_URL: redis://127.0.0.1:6379
  volumes:
    - uploads:/var/lib/safety-alert/uploads
  depends_on:
    migrate:
      condition: service_completed_successfully

x-after-database: &after-database
  postgres:
    condition: service_healthy

x-maintenance: &maintenance
  image: postgres:15-bookworm
  profiles: [tools]
  network_mode: host
  working_dir: /
  depends_on: *after-database
  environment:
    DATABASE_URL: *database-url
    UPLOAD_DIRECTORY: /uploads
  volumes:
    - ./scripts:/scripts:ro
    - ./backups:/backups
    - uploads:/uploads

services:
  nginx:
    <<: *service
    image: nginx:stable-alpine
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./certificates:/etc/nginx/certificates:ro

  # When every core is busy, the lower cpu_shares of the others let a panic run first.
  priority:
    <<: *backend
    command: serve --port 8001
  sockets-1:
    <<: *backend
    command: serve --port 8002
    cpu_shares: 16
  sockets-2:
    <<: *backend
    command: serve --port 8003
    cpu_shares: 16
  api-1:
    <<: *backend
    command: serve --port 8004
    cpu_shares: 16
  api-2:
    <<: *backend
    command: serve --port 8005
    cpu_shares: 16

  worker:
    <<: *backend
    command: worker
    cpu_shares: 16
    # Longer than one delivery attempt.
    stop_grace_period: 20s

  migrate:
    <<: *backend
    build: ../backend
    command: migrate
    restart: 'no'
    depends_on: *after-database

  postgres:
    <<: *service
    image: postgres:15-bookworm
    # Without `terse`, an error's DETAIL line writes the row and its coordinates to the log.
    command: >-
      postgres -c listen_addresses=127.0.0.1 -c shared_buffers=1GB -c log_error_verbosity=terse
    shm_size: 256mb
    environment:
      POSTGRES_USER: safety_alert
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      # By default the image trusts loopback connections.
      POSTGRES_INITDB_ARGS: --auth-host=scram-sha-256
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username safety_alert
      interval: 3s
      retries: 40

  redis:
    <<: *service
    image: redis:7-alpine
    # The servers publish a lost message again, so Redis needs no persistence.
    command: [redis-server, --bind, 127.0.0.1, --save, '']

  gorush:
    <<: *service
    image: appleboy/gorush:1.23.0
    profiles: [push]
    volumes:
      - ./push-credentials:/credentials:ro
    environment:
      GORUSH_CORE_ADDRESS: 127.0.0.1
      # The worker learns which tokens failed only with these two values.
      GORUSH_CORE_SYNC: 'true'
      GORUSH_LOG_HIDE_TOKEN: 'false'
      GORUSH_LOG_HIDE_MESSAGES: 'true'
      GORUSH_LOG_ACCESS_LEVEL: error
      # The worker sends up to 16,000 tokens at once.
      GORUSH_CORE_WORKER_NUM: 64
      GORUSH_IOS_MAX_CONCURRENT_PUSHES: 1000
      GORUSH_IOS_ENABLED: ${GORUSH_IOS_ENABLED:-true}
      GORUSH_IOS_PRODUCTION: 'true'
      GORUSH_IOS_KEY_PATH: /credentials/apns.p8
      GORUSH_IOS_KEY_ID: ${APNS_KEY_ID:-}
      GORUSH_IOS_TEAM_ID: ${APNS_TEAM_ID:-}
      GORUSH_ANDROID_ENABLED: ${GORUSH_ANDROID_ENABLED:-true}
      GORUSH_ANDROID_KEY_PATH: /credentials/fcm.json

  cli:
    <<: *backend
    profiles: [tools]
    command: --help
    restart: 'no'
    working_dir: /site
    volumes:
      - ./site:/site:ro
      - uploads:/var/lib/safety-alert/uploads

  backup:
    <<: *maintenance
    entrypoint: [/scripts/backup.sh, backups]

  restore:
    <<: *maintenance
    entrypoint: [/scripts/restore.sh]

volumes:
  database:
  uploads:
