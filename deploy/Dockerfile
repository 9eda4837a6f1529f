# The build context is the repository root: docker build --file deploy/Dockerfile .
FROM node:22-slim AS build
WORKDIR /build
COPY package.json package-lock.json ./
# The install scripts serve only the phone app and the kiosk launcher.
RUN npm ci --ignore-scripts
COPY . .
RUN npm run build

FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /build/dist ./dist
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/healthz`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "dist/server/main.cjs"]
