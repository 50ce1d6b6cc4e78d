# The server on PostgreSQL. Put POSTGRES_PASSWORD (letters and digits) and any other settings in .env.
services:
  server:
    build: .
    restart: unless-stopped
    # Only this computer can reach it. Put an HTTPS proxy in front, and set TRUST_PROXY=1.
    ports: ['127.0.0.1:${PORT:-3000}:3000']
    env_file: .env
    # These describe the container, so they go before what .env says.
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://direct_sales:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}@postgres/direct_sales
    volumes: ['backups:/data']
    stop_grace_period: 45s
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: direct_sales
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'direct_sales']
      interval: 5s

volumes:
  backups:
  postgres:
