"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("phone", name=op.f("uq_accounts_phone")),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "gotras",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=True),
        sa.Column("name_hi", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gotras")),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("one_time_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_one_time_codes_created_at"), ["created_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_one_time_codes_phone"), ["phone"], unique=False)

    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "member_approved",
                "member_rejected",
                "member_suspended",
                "member_reinstated",
                "admin_granted_by_operator",
                "member_corrected",
                "member_removed",
                "phone_changed",
                "report_closed",
                "gotras_merged",
                "gotra_split",
                "post_created",
                "post_updated",
                "post_deleted",
                "roles_changed",
                "facility_created",
                "facility_updated",
                "facility_deleted",
                "profile_taken_down",
                "profile_restored",
                "list_imported",
                "list_exported",
                "list_row_deleted",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Integer(), nullable=True),
        sa.Column("member_id", sa.Integer(), nullable=True),
        sa.Column("record_id", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["accounts.id"],
            name=op.f("fk_audit_entries_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["accounts.id"],
            name=op.f("fk_audit_entries_member_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("audit_entries", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_audit_entries_actor_id"), ["actor_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_audit_entries_member_id"), ["member_id"], unique=False)

    op.create_table(
        "devices",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("token_id", sa.String(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_devices_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token_id", name=op.f("uq_devices_token_id")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("devices", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_devices_account_id"), ["account_id"], unique=False)

    op.create_table(
        "gotra_spellings",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("gotra_id", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("normalized_text", sa.String(), nullable=False),
        sa.Column("strict_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gotra_id"], ["gotras.id"], name=op.f("fk_gotra_spellings_gotra_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gotra_spellings")),
        sa.UniqueConstraint("gotra_id", "id", name=op.f("uq_gotra_spellings_gotra_id_id")),
        sa.UniqueConstraint("normalized_text", name=op.f("uq_gotra_spellings_normalized_text")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("gotra_spellings", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_gotra_spellings_strict_key"), ["strict_key"], unique=False
        )

    op.create_table(
        "photos",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.Integer(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "profile",
                "post",
                "matrimony",
                "facility",
                "message",
                name="photopurpose",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_photos_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    with op.batch_alter_table("photos", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_photos_owner_id"), ["owner_id"], unique=False)

    op.create_table(
        "members",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("sort_name", sa.String(), nullable=False),
        sa.Column(
            "gender",
            sa.Enum("female", "male", "other", name="gender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("father_name", sa.String(), nullable=False),
        sa.Column("photo_id", sa.String(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "hi", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "rejected",
                "suspended",
                name="memberstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.String(), nullable=True),
        sa.Column("is_administrator", sa.Boolean(), nullable=False),
        sa.Column("is_representative", sa.Boolean(), nullable=False),
        sa.Column("shows_phone", sa.Boolean(), nullable=False),
        sa.Column("shows_dob", sa.Boolean(), nullable=False),
        sa.Column("shows_city", sa.Boolean(), nullable=False),
        sa.Column("shows_photo", sa.Boolean(), nullable=False),
        sa.Column("shows_father_name", sa.Boolean(), nullable=False),
        sa.Column("shows_gender", sa.Boolean(), nullable=False),
        sa.Column("shows_family", sa.Boolean(), nullable=False),
        sa.Column("allow_chat", sa.Boolean(), nullable=False),
        sa.Column("allow_push", sa.Boolean(), nullable=False),
        sa.Column("last_read_notification_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("geohash", sa.String(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("city_key", sa.String(), nullable=False),
        sa.Column("gotra", sa.String(), nullable=False),
        sa.Column("gotra_id", sa.Integer(), nullable=False),
        sa.Column("gotra_spelling_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gotra_id", "gotra_spelling_id"],
            ["gotra_spellings.gotra_id", "gotra_spellings.id"],
            name=op.f("fk_members_gotra_id_gotra_spelling_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["accounts.id"], name=op.f("fk_members_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_members_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    with op.batch_alter_table("members", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_members_city_key_shows_city_status_sort_name"),
            ["city_key", "shows_city", "status", "sort_name"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_members_gotra_id_status_sort_name"),
            ["gotra_id", "status", "sort_name"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_members_gotra_spelling_id"), ["gotra_spelling_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_members_is_administrator_status"),
            ["is_administrator", "status"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_members_is_representative_status"),
            ["is_representative", "status"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_members_photo_id"), ["photo_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_members_sort_name"), ["sort_name"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_members_state_shows_city_status_sort_name"),
            ["state", "shows_city", "status", "sort_name"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_members_status_geohash_lat_lng"),
            ["status", "geohash", "lat", "lng"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_members_status_sort_name"), ["status", "sort_name"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_members_status_submitted_at"), ["status", "submitted_at"], unique=False
        )

    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Integer(), nullable=False),
        sa.Column("blocked_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["members.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["members.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    with op.batch_alter_table("blocks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_blocks_blocked_id"), ["blocked_id"], unique=False)

    op.create_table(
        "conversations",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("initiator_id", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["initiator_id"],
            ["members.id"],
            name=op.f("fk_conversations_initiator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("conversations", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_conversations_initiator_id"), ["initiator_id"], unique=False
        )

    op.create_table(
        "facilities",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "hall",
                "hostel",
                "temple",
                "other",
                name="facilitytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("sort_name", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("geohash", sa.String(), nullable=False),
        sa.Column("amenities", sa.JSON(), nullable=False),
        sa.Column("contact_phone", sa.String(), nullable=False),
        sa.Column("updated_by", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("city_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["updated_by"],
            ["members.id"],
            name=op.f("fk_facilities_updated_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_facilities")),
        sa.UniqueConstraint("client_id", name=op.f("uq_facilities_client_id")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("facilities", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_facilities_sort_name"), ["sort_name"], unique=False)
        batch_op.create_index(batch_op.f("ix_facilities_updated_by"), ["updated_by"], unique=False)

    op.create_table(
        "families",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("head_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("native_place", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["head_id"], ["members.id"], name=op.f("fk_families_head_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_families")),
        sa.UniqueConstraint("head_id", name=op.f("uq_families_head_id")),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "imported_members",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("normalized_name", sa.String(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=True),
        sa.Column("prefill_attempt_count", sa.Integer(), nullable=False),
        sa.Column("sort_name", sa.String(), nullable=False),
        sa.Column("search_terms", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "gender",
            sa.Enum("female", "male", "other", name="gender", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("father_name", sa.String(), nullable=True),
        sa.Column("gotra", sa.String(), nullable=True),
        sa.Column("city", sa.String(), nullable=True),
        sa.Column("state", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_imported_members_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imported_members")),
        sa.UniqueConstraint(
            "phone", "normalized_name", name=op.f("uq_imported_members_phone_normalized_name")
        ),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("imported_members", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_imported_members_member_id"), ["member_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_imported_members_sort_name_id_search_terms"),
            ["sort_name", "id", "search_terms"],
            unique=False,
        )

    op.create_table(
        "matrimony_profiles",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("owner_id", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column("sort_key", sa.String(), nullable=False),
        sa.Column(
            "created_for",
            sa.Enum(
                "self",
                "son",
                "daughter",
                "sibling",
                "relative",
                name="createdfor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "gender",
            sa.Enum("female", "male", "other", name="gender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("height_cm", sa.Integer(), nullable=False),
        sa.Column(
            "marital_status",
            sa.Enum(
                "never", "divorced", "widowed", name="maritalstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("visible", sa.Boolean(), nullable=False),
        sa.Column("is_taken_down", sa.Boolean(), nullable=False),
        sa.Column("education", sa.String(), nullable=False),
        sa.Column("education_keys", sa.String(), nullable=False),
        sa.Column("profession", sa.String(), nullable=False),
        sa.Column("profession_keys", sa.String(), nullable=False),
        sa.Column("family_details", sa.String(), nullable=False),
        sa.Column("preferences", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("city_key", sa.String(), nullable=False),
        sa.Column("gotra", sa.String(), nullable=False),
        sa.Column("gotra_id", sa.Integer(), nullable=False),
        sa.Column("gotra_spelling_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gotra_id", "gotra_spelling_id"],
            ["gotra_spellings.gotra_id", "gotra_spellings.id"],
            name=op.f("fk_matrimony_profiles_gotra_id_gotra_spelling_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["members.id"],
            name=op.f("fk_matrimony_profiles_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matrimony_profiles")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("matrimony_profiles", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_matrimony_profiles_gotra_spelling_id"),
            ["gotra_spelling_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_matrimony_profiles_owner_id"), ["owner_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_matrimony_profiles_sort_key"), ["sort_key"], unique=False
        )

    op.create_table(
        "member_search_terms",
        sa.Column("term", sa.String(), nullable=False),
        sa.Column("sort_key", sa.String(), nullable=False),
        sa.Column("document_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["members.id"],
            name=op.f("fk_member_search_terms_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "term", "sort_key", "document_id", name=op.f("pk_member_search_terms")
        ),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("member_search_terms", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_member_search_terms_document_id"), ["document_id"], unique=False
        )

    op.create_table(
        "notifications",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("recipient_id", sa.Integer(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "membership_approved",
                "post_published",
                "application_received",
                "report_received",
                "message_received",
                "interest_received",
                "interest_accepted",
                "family_invitation",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Integer(), nullable=True),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("subject_id", sa.Integer(), nullable=True),
        sa.Column("delivery_cursor", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["members.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["members.id"],
            name=op.f("fk_notifications_subject_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_delivery_cursor"), ["delivery_cursor"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_kind_target_id_recipient_id"),
            ["kind", "target_id", "recipient_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_recipient_id"), ["recipient_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_subject_id"), ["subject_id"], unique=False
        )

    op.create_table(
        "posts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Integer(), nullable=True),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "meeting",
                "religious",
                "cultural",
                "marriage",
                "youth",
                "education",
                "notice",
                name="postcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("event_start", sa.DateTime(), nullable=True),
        sa.Column("event_end", sa.DateTime(), nullable=True),
        sa.Column("rsvp_closes_at", sa.DateTime(), nullable=True),
        sa.Column("venue", sa.String(), nullable=True),
        sa.Column("photo_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_posts_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_posts_author_id_client_id")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("posts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_posts_category"), ["category"], unique=False)
        batch_op.create_index(batch_op.f("ix_posts_photo_id"), ["photo_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_posts_rsvp_closes_at"), ["rsvp_closes_at"], unique=False
        )

    op.create_table(
        "professional_profiles",
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("sort_name", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "govt_job",
                "private_job",
                "business",
                "profession",
                "service",
                name="professionalcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("organisation", sa.String(), nullable=True),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("state", sa.String(), nullable=True),
        sa.Column("city_key", sa.String(), nullable=False),
        sa.Column("offers", sa.JSON(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_professional_profiles_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_professional_profiles")),
    )
    with op.batch_alter_table("professional_profiles", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_professional_profiles_city_key_sort_name"),
            ["city_key", "sort_name"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_professional_profiles_sort_name"), ["sort_name"], unique=False
        )

    op.create_table(
        "push_registrations",
        sa.Column("device_id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("platform", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_push_registrations_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_push_registrations_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_push_registrations")),
        sa.UniqueConstraint("token", name=op.f("uq_push_registrations_token")),
    )
    with op.batch_alter_table("push_registrations", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_push_registrations_member_id"), ["member_id"], unique=False
        )

    op.create_table(
        "reports",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("reporter_id", sa.Integer(), nullable=True),
        sa.Column("subject_id", sa.Integer(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "user", "message", "profile", name="reporttarget", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Integer(), nullable=False),
        sa.Column("content", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "spam",
                "abuse",
                "false_details",
                "other",
                name="reportcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="reportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["members.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["members.id"], name=op.f("fk_reports_subject_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reports_reporter_id"), ["reporter_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_reports_status"), ["status"], unique=False)
        batch_op.create_index(batch_op.f("ix_reports_subject_id"), ["subject_id"], unique=False)

    op.create_table(
        "committee_members",
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "president",
                "secretary",
                "treasurer",
                "member",
                name="committeerole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["facility_id"],
            ["facilities.id"],
            name=op.f("fk_committee_members_facility_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("facility_id", "order", name=op.f("pk_committee_members")),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("notification_id", sa.Integer(), nullable=False),
        sa.Column("recipient_id", sa.Integer(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("push", "sms", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_deliveries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["members.id"],
            name=op.f("fk_deliveries_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("deliveries", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_deliveries_due_at"), ["due_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_deliveries_notification_id"), ["notification_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_deliveries_recipient_id"), ["recipient_id"], unique=False
        )

    op.create_table(
        "facility_assignments",
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"],
            ["facilities.id"],
            name=op.f("fk_facility_assignments_facility_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_facility_assignments_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "facility_id", name=op.f("pk_facility_assignments")),
    )
    with op.batch_alter_table("facility_assignments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_facility_assignments_facility_id"), ["facility_id"], unique=False
        )

    op.create_table(
        "facility_photos",
        sa.Column("record_id", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_facility_photos_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["facilities.id"],
            name=op.f("fk_facility_photos_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("record_id", "position", name=op.f("pk_facility_photos")),
    )
    with op.batch_alter_table("facility_photos", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_facility_photos_photo_id"), ["photo_id"], unique=False)

    op.create_table(
        "facility_posts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("event", "announcement", name="facilitypostkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("event_date", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"],
            ["facilities.id"],
            name=op.f("fk_facility_posts_facility_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_facility_posts")),
        sa.UniqueConstraint(
            "facility_id", "client_id", name=op.f("uq_facility_posts_facility_id_client_id")
        ),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "facility_search_terms",
        sa.Column("term", sa.String(), nullable=False),
        sa.Column("sort_key", sa.String(), nullable=False),
        sa.Column("document_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["facilities.id"],
            name=op.f("fk_facility_search_terms_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "term", "sort_key", "document_id", name=op.f("pk_facility_search_terms")
        ),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("facility_search_terms", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_facility_search_terms_document_id"), ["document_id"], unique=False
        )

    op.create_table(
        "family_people",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("family_id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=True),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column(
            "relation",
            sa.Enum(
                "wife",
                "husband",
                "son",
                "daughter",
                "father",
                "mother",
                "brother",
                "sister",
                "daughter_in_law",
                "son_in_law",
                "grandson",
                "granddaughter",
                "relative",
                name="relation",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("joined_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("fk_family_people_family_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_family_people_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_family_people")),
        sa.UniqueConstraint(
            "member_id", "family_id", name=op.f("uq_family_people_member_id_family_id")
        ),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("family_people", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_family_people_family_id"), ["family_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_family_people_member_id"),
            ["member_id"],
            unique=True,
            sqlite_where=sa.text("joined_at IS NOT NULL"),
        )

    op.create_table(
        "interests",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("from_profile_id", sa.Integer(), nullable=False),
        sa.Column("to_profile_id", sa.Integer(), nullable=False),
        sa.Column("pair_key", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "accepted",
                "declined",
                "withdrawn",
                name="intereststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_delivered", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("decided_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["from_profile_id"],
            ["matrimony_profiles.id"],
            name=op.f("fk_interests_from_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_profile_id"],
            ["matrimony_profiles.id"],
            name=op.f("fk_interests_to_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interests")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("interests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_interests_from_profile_id"), ["from_profile_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_interests_pair_key"),
            ["pair_key"],
            unique=True,
            sqlite_where=sa.text("status = 'sent'"),
        )
        batch_op.create_index(
            batch_op.f("ix_interests_to_profile_id"), ["to_profile_id"], unique=False
        )

    op.create_table(
        "matrimony_photos",
        sa.Column("record_id", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_matrimony_photos_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["matrimony_profiles.id"],
            name=op.f("fk_matrimony_photos_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("record_id", "position", name=op.f("pk_matrimony_photos")),
    )
    with op.batch_alter_table("matrimony_photos", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_matrimony_photos_photo_id"), ["photo_id"], unique=False
        )

    op.create_table(
        "matrimony_search_terms",
        sa.Column("term", sa.String(), nullable=False),
        sa.Column("sort_key", sa.String(), nullable=False),
        sa.Column("document_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["matrimony_profiles.id"],
            name=op.f("fk_matrimony_search_terms_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "term", "sort_key", "document_id", name=op.f("pk_matrimony_search_terms")
        ),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("matrimony_search_terms", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_matrimony_search_terms_document_id"), ["document_id"], unique=False
        )

    op.create_table(
        "messages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("conversation_id", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Integer(), nullable=True),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("photo_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("text", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_messages_photo_id")),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["members.id"], name=op.f("fk_messages_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        sqlite_autoincrement=True,
    )
    with op.batch_alter_table("messages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_messages_conversation_id"), ["conversation_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_messages_photo_id"), ["photo_id"], unique=False)

    op.create_table(
        "participants",
        sa.Column("conversation_id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("partner_id", sa.Integer(), nullable=True),
        sa.Column("last_read_message_id", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_participants_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_participants_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["members.id"],
            name=op.f("fk_participants_partner_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("conversation_id", "member_id", name=op.f("pk_participants")),
        sa.UniqueConstraint(
            "partner_id", "member_id", name=op.f("uq_participants_partner_id_member_id")
        ),
    )
    with op.batch_alter_table("participants", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_participants_member_id_last_activity_at_conversation_id"),
            ["member_id", "last_activity_at", "conversation_id"],
            unique=False,
        )

    op.create_table(
        "professional_search_terms",
        sa.Column("term", sa.String(), nullable=False),
        sa.Column("sort_key", sa.String(), nullable=False),
        sa.Column("document_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["professional_profiles.member_id"],
            name=op.f("fk_professional_search_terms_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "term", "sort_key", "document_id", name=op.f("pk_professional_search_terms")
        ),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("professional_search_terms", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_professional_search_terms_document_id"), ["document_id"], unique=False
        )

    op.create_table(
        "report_photos",
        sa.Column("report_id", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_report_photos_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_photos_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", "photo_id", name=op.f("pk_report_photos")),
    )
    with op.batch_alter_table("report_photos", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_report_photos_photo_id"), ["photo_id"], unique=False)

    op.create_table(
        "rsvps",
        sa.Column("post_id", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Integer(), nullable=False),
        sa.Column("attendee_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_rsvps_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_rsvps_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "member_id", name=op.f("pk_rsvps")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("rsvps", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_rsvps_member_id"), ["member_id"], unique=False)
