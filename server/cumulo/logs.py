import logging


class ClientDataFilter(logging.Filter):
    """Removes the client's IP address and the query string from Uvicorn's request lines.

    The query string of a sign-in link holds a token.
    """

    def filter(self, record: logging.LogRecord) -> bool:
        # HTTP and WebSocket lines both start with the client's address.
        if str(record.msg).startswith('%s - "') and isinstance(record.args, tuple):
            record.args = ("-", *map(remove_query_string, record.args[1:]))
        return True


def remove_query_string(argument: object) -> object:
    return argument.partition("?")[0] if isinstance(argument, str) else argument


def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s: %(name)s: %(message)s")
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(ClientDataFilter())
