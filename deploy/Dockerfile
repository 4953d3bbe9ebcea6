# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /app
RUN npm install /tmp/couples-private-connection-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /app /app
# A new volume takes its owner from these folders.
RUN install -d -o node -g node -m 700 /data /key
USER node
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data KEY_FILE=/key/secret.key
ENV PATH=/app/node_modules/.bin:$PATH
VOLUME ["/data", "/key"]
EXPOSE 4000
# With TLS_CERT set, override this: it speaks plain HTTP.
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["couples-private-connection"]
