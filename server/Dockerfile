# Build from the repository's root: docker build -f server/Dockerfile -t health-trends .
FROM node:24-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY app/package.json app/
COPY cli/package.json cli/
COPY core/package.json core/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server --workspace core --include-workspace-root --ignore-scripts
COPY core core
COPY server server
# Each model runs in a thread or process of its own, whose entry point lies beside the main one.
RUN npx esbuild server/src/main.ts $(find server/src -name '*.host.ts') --bundle --platform=node --target=node24 \
  --outdir=bundle --entry-names='[name]' --out-extension:.js=.cjs \
  --external:sharp --external:onnxruntime-node --external:@huggingface/transformers \
  --external:@health-trends/core/foods.txt

FROM manifests
RUN npm ci --workspace server --omit=dev --ignore-scripts && npm cache clean --force \
  && mkdir /models && chown node /models
COPY core/data core/data
COPY --from=build /app/bundle server/
ENV HOST=0.0.0.0 PORT=8787 MODEL_CACHE_DIR=/models
USER node
VOLUME /models
EXPOSE 8787
HEALTHCHECK --start-period=10m \
  CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["node", "server/main.cjs"]
