"""Create mails and the job queue"""

import sqlalchemy as sa
from alembic import op
from pgmq.install import get_embedded_install_sql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("reply_to", sa.String(), nullable=True),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.now(),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mails")),
    )
    op.create_index(op.f("ix_mails_next_attempt_at"), "mails", ["next_attempt_at"], unique=False)
    # PGMQ's schema as plain SQL, which needs no extension and no superuser.
    op.get_bind().exec_driver_sql(
        get_embedded_install_sql(), execution_options={"no_parameters": True}
    )


def downgrade() -> None:
    op.execute("DROP SCHEMA pgmq CASCADE")
    op.drop_index(op.f("ix_mails_next_attempt_at"), table_name="mails")
    op.drop_table("mails")
