# Needs a Linux host. Copy .env.example to .env first; docs/deployment.md has the steps.
name: chalkbeam

x-defaults: &defaults
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

services:
  server:
    <<: *defaults
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    environment:
      DATABASE_URL: postgres://chalkbeam@database/chalkbeam
      PGPASSWORD: ${POSTGRES_PASSWORD:?}
      SERVER_SECRET: ${SERVER_SECRET:?}
      PUBLIC_URL: https://${DOMAIN:?}
      REGISTRATION_KEY: ${REGISTRATION_KEY:-}
      TRUST_PROXY: 1
      TURN_SECRET: ${TURN_SECRET:?}
      TURN_URLS: >-
        turn:${DOMAIN}:3478?transport=udp,
        turn:${DOMAIN}:3478?transport=tcp,
        turns:${DOMAIN}:5349?transport=tcp
    # Loopback only: with TRUST_PROXY, a client that bypassed the proxy could forge its address.
    ports:
      - 127.0.0.1:3000:3000
    read_only: true
    cap_drop: [ALL]
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *defaults
    image: postgres:17
    environment:
      POSTGRES_USER: chalkbeam
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username chalkbeam
      interval: 5s
      start_period: 1m

  proxy:
    <<: *defaults
    image: caddy:2
    # Behind a published port, a client can appear with Docker's private gateway address, which
    # would let anyone register a display.
    network_mode: host
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - ${CERTIFICATE_DIRECTORY:?}:/certificates:ro

  turn:
    <<: *defaults
    image: coturn/coturn:4.6
    # The relay uses thousands of UDP ports.
    network_mode: host
    command: >-
      -c /etc/coturn/turnserver.conf
      --static-auth-secret=${TURN_SECRET:?}
      --cert=/certificates/fullchain.pem
      --pkey=/certificates/privkey.pem
      ${TURN_OPTIONS:-}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro
      - ${CERTIFICATE_DIRECTORY:?}:/certificates:ro

volumes:
  database:
