FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /opt/direct-sales
RUN echo '{"private": true, "allowScripts": {"better-sqlite3": true}}' > package.json \
  && npm install /tmp/direct-sales-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/direct-sales /opt/direct-sales
ENV PATH=/opt/direct-sales/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["direct-sales", "serve"]
