# The server, PostgreSQL and an S3 store. Copy .env.template to .env first.
x-s3-credentials: &s3-credentials
  AWS_ACCESS_KEY_ID: mixver
  AWS_SECRET_ACCESS_KEY: ${S3_SECRET:?Set S3_SECRET in .env}

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    # Only this machine, and so an HTTPS proxy on it, can reach the server.
    ports:
      - 127.0.0.1:4000:4000
    env_file: .env
    environment:
      <<: *s3-credentials
      DATABASE_URL: postgres://mixver:${POSTGRES_PASSWORD}@postgres/mixver
      S3_ENDPOINT: http://s3:8333
      S3_BUCKET: mixver
    depends_on:
      postgres:
        condition: service_healthy
      bucket:
        condition: service_completed_successfully

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: mixver
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username mixver
      interval: 3s
      retries: 40

  s3:
    image: &seaweedfs chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -s3 -dir=/data -ip=s3 -ip.bind=0.0.0.0 -volume.max=0 -master.volumeSizeLimitMB=1024
    environment: *s3-credentials
    volumes:
      - media:/data
    healthcheck:
      test: wget --quiet --spider http://127.0.0.1:8333/healthz
      interval: 3s
      retries: 40

  # Makes the bucket if it is missing, and has its writes synced to disk.
  bucket:
    image: *seaweedfs
    entrypoint:
      - sh
      - -c
      - |
        weed shell -master s3:9333 <<END
        s3.bucket.create -name mixver
        fs.configure -locationPrefix=/buckets/mixver/ -fsync -apply
        END
    depends_on:
      s3:
        condition: service_healthy

volumes:
  database:
  media:
