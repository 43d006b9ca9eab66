"""Holds transactions inside COMMIT, so that a fault hits them on a machine of any speed.

If their server is then killed, they commit without a response, and a retry could duplicate them.
If PostgreSQL crashes, they roll back, and a response sent too early would have lost them.
"""

CREATE_FUNCTION = """
    CREATE FUNCTION wait_for_barrier() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(TG_RELID::bigint); RETURN NULL; END'
"""
CREATE_TRIGGER = """
    CREATE CONSTRAINT TRIGGER commit_barrier AFTER INSERT ON {table}
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_barrier()
"""
SELECT_BLOCKED_PORTS = """
    SELECT client_port FROM pg_locks JOIN pg_stat_activity USING (pid)
    WHERE locktype = 'advisory' AND classid = 0 AND objid = %s::regclass AND NOT granted
"""


async def install_barriers(connection, tables):
    await connection.execute(CREATE_FUNCTION)
    for table in tables:
        await connection.execute(CREATE_TRIGGER.format(table=table))


async def block_commits(connection, table):
    """Block each transaction that inserts into `table`, until `connection` closes."""
    await connection.execute("SELECT pg_advisory_lock(%s::regclass::bigint)", [str(table)])


async def list_blocked_ports(connection, table):
    """Return the client port of each blocked database connection."""
    cursor = await connection.execute(SELECT_BLOCKED_PORTS, [str(table)])
    return {port async for (port,) in cursor}
