from alembic import context
from sqlalchemy import NullPool, create_engine

from cumulo.models import Base
from cumulo.settings import DatabaseSettings, load_settings

# `migrate_database` passes the URL. The `alembic` command takes it from the settings.
database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
