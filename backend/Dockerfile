FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir "poetry>=2.5,<3" && python -m venv /opt/safety-alert
ENV VIRTUAL_ENV=/opt/safety-alert
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY src src
RUN /opt/safety-alert/bin/pip install --no-cache-dir --no-deps .

FROM python:3.11-slim-bookworm
ENV PATH=/opt/safety-alert/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    UPLOAD_DIRECTORY=/var/lib/safety-alert/uploads
RUN useradd --uid 10001 --user-group safety-alert \
    && install --directory --owner safety-alert --group safety-alert --mode 700 "$UPLOAD_DIRECTORY"
COPY --from=build /opt/safety-alert /opt/safety-alert
USER 10001
ENTRYPOINT ["safety-alert"]
CMD ["serve", "--host", "0.0.0.0"]
