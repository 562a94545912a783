from sqlalchemy import event


def count_queries(client, send_request):
    """Return the number of SQL statements that the server runs during `send_request`."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    engine = client.app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        send_request()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
