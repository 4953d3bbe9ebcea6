# docker compose -f deploy/compose.yaml up -d, behind an HTTPS proxy on the same host such as nginx.conf.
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

# Apart, so that the key outlives the container and a copy of the data never carries it.
volumes:
  data:
  key:
