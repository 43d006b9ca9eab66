"""A TCP proxy that closes the connection in place of chosen responses."""

import asyncio
import re
from contextlib import asynccontextmanager, closing, suppress

# An HTTP 201 or a Socket.IO acknowledgement. A server's WebSocket frames are not masked.
CONFIRMATION_PATTERN = re.compile(rb"HTTP/1\.1 201 |43\d+\[")
ID_PATTERN = re.compile(rb'"id":"([^"]+)"')


class LossyProxy:
    """Drops the first confirmation of each record in `target_ids`."""

    def __init__(self, upstream_port, target_ids):
        self.dropped_ids = set()
        self._upstream_port = upstream_port
        self._target_ids = target_ids

    @asynccontextmanager
    async def serve_connections(self):
        """Listen on a free loopback port and yield its URL."""
        server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        with closing(server):
            yield f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"

    async def _handle_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection("127.0.0.1", self._upstream_port)
        await asyncio.gather(
            forward_stream(client_reader, writer, should_drop=lambda _chunk: False),
            forward_stream(reader, client_writer, should_drop=self._select_for_drop),
        )

    def _select_for_drop(self, chunk):
        if not CONFIRMATION_PATTERN.search(chunk):
            return False
        confirmed_ids = {record_id.decode() for record_id in ID_PATTERN.findall(chunk)}
        selected_ids = (confirmed_ids & self._target_ids) - self.dropped_ids
        self.dropped_ids |= selected_ids
        return bool(selected_ids)


async def forward_stream(reader, writer, should_drop):
    with closing(writer), suppress(ConnectionError):
        while (chunk := await reader.read(65536)) and not should_drop(chunk):
            writer.write(chunk)
            await writer.drain()
