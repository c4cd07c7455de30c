FROM node:22-bookworm-slim
ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json ./
COPY common/package.json common/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace backend --workspace common && npm cache clean --force

COPY common common
COPY backend/migrations backend/migrations
COPY backend/src backend/src

RUN install -d -o node /var/lib/chairwell/media
USER node
EXPOSE 4000
CMD ["node", "backend/src/index.js"]
