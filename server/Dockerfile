# Build from the repository root: docker build -f server/Dockerfile -t crosslane-server .
FROM node:24-slim

ENV NODE_ENV=production PORT=8080
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --workspace server --workspace core --omit dev --ignore-scripts && npm cache clean --force

COPY core/src core/src
COPY server/src server/src

USER node
EXPOSE 8080
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server/src/main.ts"]
