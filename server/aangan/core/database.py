"""SQLite connections and transactions."""

import sqlite3
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from sqlalchemy import URL, Connection, Engine, create_engine, event
from sqlalchemy.orm import Session

BUSY_TIMEOUT_SECONDS = 30
# Covers Starlette's 40 worker threads and the scheduler, so that no reader waits for a connection.
READ_POOL_SIZE = 48
DURABILITY_PRAGMAS = ("journal_mode=WAL", "synchronous=FULL", "secure_delete=ON")


def create_sqlite_engine(
    database_path: Path, begin_statement: str, pragma: str, pool_size: int = 1
) -> Engine:
    engine = create_engine(
        URL.create("sqlite", database=str(database_path)),
        # isolation_level=None disables the driver's implicit BEGIN.
        connect_args={"timeout": BUSY_TIMEOUT_SECONDS, "isolation_level": None},
        hide_parameters=True,
        pool_size=pool_size,
        pool_use_lifo=True,
    )

    @event.listens_for(engine, "connect")
    def apply_pragmas(connection: sqlite3.Connection, _record: object) -> None:
        for assignment in (*DURABILITY_PRAGMAS, pragma):
            connection.execute(f"PRAGMA {assignment}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.connection.cursor().execute(begin_statement)

    return engine


class Database:
    """A handler opens one `with` block per transaction. Services take its session and never commit.

    A yield dependency is no substitute: it commits after the response status has been chosen.
    """

    def __init__(self, database_path: Path) -> None:
        self.read_engine = create_sqlite_engine(
            database_path, "BEGIN", "query_only=ON", READ_POOL_SIZE
        )
        self.write_engine = create_sqlite_engine(
            database_path, "BEGIN IMMEDIATE", "foreign_keys=ON"
        )
        # SQLite's busy handler polls, which starves writers under contention. A lock queues them.
        self._write_lock = threading.Lock()

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """A reader never waits for a lock, so an async handler may run a short, indexed read.

        In a worker thread the same read is three times slower, since sqlite3 releases the GIL for
        every row. Writes and unbounded reads belong in sync handlers.
        """
        with Session(self.read_engine, autoflush=False) as session:
            yield session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Commit on exit. Run bcrypt, Pillow and HTTP calls outside this block."""
        with (
            self._write_lock,
            Session(self.write_engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session

    def truncate_write_ahead_log(self) -> None:
        """`secure_delete` does not cover the earlier page versions in the log."""
        with self._write_lock, closing(self.write_engine.raw_connection()) as connection:
            connection.cursor().execute("PRAGMA wal_checkpoint(TRUNCATE)")

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()
