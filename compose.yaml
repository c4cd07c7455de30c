# One machine: PostgreSQL, the migration and one server. Copy .env.example to .env first.
x-backend: &backend
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgres://chairwell:${POSTGRES_PASSWORD:?}@database/chairwell
    MEDIA_DIRECTORY: /var/lib/chairwell/media

services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: chairwell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username chairwell
      interval: 5s
      retries: 12

  migrate:
    <<: *backend
    command: npm run migrate --workspace backend
    depends_on:
      database: { condition: service_healthy }

  server:
    <<: *backend
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    # Only a TLS proxy on this machine can reach the port.
    ports: ['127.0.0.1:4000:4000']
    volumes:
      - media:/var/lib/chairwell/media
    depends_on:
      migrate: { condition: service_completed_successfully }

volumes:
  database:
  media:
