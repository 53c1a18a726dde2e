# The proxy alone. No container engine has run this file yet.
FROM node:20-slim AS build
WORKDIR /seeti
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
RUN npm run --ignore-scripts proxy:build

FROM node:20-slim
ENV NODE_ENV=production
WORKDIR /seeti
COPY --from=build /seeti/build/proxy/seeti-proxy.cjs .
# Mount a named volume here, so that the count of calls outlives the container.
ENV STATE_DIR=/seeti/state
RUN install -d -o node -g node state
VOLUME /seeti/state
USER node
EXPOSE 8080
CMD ["./seeti-proxy.cjs"]
