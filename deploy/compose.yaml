# With Caddy for HTTPS:  docker compose -f deploy/compose.yaml --env-file .env --profile https up -d
# Behind your own proxy: docker compose -f deploy/compose.yaml up -d
name: couples-private-connection

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    init: true
    env_file: ../.env
    # These win over .env, so that its paths can't move the data or the key out of their volumes.
    environment:
      HOST: 0.0.0.0
      PORT: '4000'
      DATA_DIR: /data
      KEY_FILE: /key/secret.key
      TRUST_PROXY: '1'
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - data:/data
      - key:/key

  caddy:
    image: caddy:2
    profiles: [https]
    restart: unless-stopped
    depends_on: [server]
    environment:
      PUBLIC_URL: ${PUBLIC_URL:-}
      UPSTREAM: server:4000
    ports:
      # IPv4 alone: Docker would relay IPv6 from one address of its own, and those visitors would share their limits.
      - 0.0.0.0:80:80
      - 0.0.0.0:443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

# Apart, so that the key outlives the container and a copy of the data never carries it.
volumes:
  data:
  key:
  certificates:
