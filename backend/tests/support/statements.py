import pytest
from sqlalchemy import event


@pytest.fixture
def record_statements(runtime):
    """Returns a list that receives the SQL of each later statement."""

    def record_statements():
        statements = []

        @event.listens_for(runtime.engine.sync_engine, "before_cursor_execute", named=True)
        def record_statement(statement, **_):
            statements.append(statement)

        return statements

    return record_statements
