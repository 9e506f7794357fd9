"""Configuration, read from environment variables."""

from typing import Annotated

from pydantic import (
    AnyUrl,
    ByteSize,
    Field,
    PositiveInt,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

DatabaseUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"])
]
StorageUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["file", "s3"])]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: DatabaseUrl = Field(repr=False)
    database_pool_size: PositiveInt = 10
    database_lock_timeout_seconds: float = Field(default=10, ge=0.001)


class Settings(DatabaseSettings):
    media_storage_url: StorageUrl
    aws_allow_http: bool = False
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    forwarded_allow_ips: str = "127.0.0.1"

    max_json_body_size: ByteSize = ByteSize(16 * 2**20)
    max_file_size: ByteSize = ByteSize(2 * 2**30)
    max_space_size: ByteSize = ByteSize(20 * 2**30)
    max_new_spaces_per_hour: PositiveInt = 20
    max_pairing_failures_per_hour: PositiveInt = 10
    upload_idle_timeout_seconds: float = Field(default=60, gt=0)

    @field_validator("media_storage_url")
    @classmethod
    def validate_absolute_path(cls, url: AnyUrl) -> AnyUrl:
        """In `file://data/media`, `data` is a host, and the path would be `/media`."""
        if url.scheme == "file" and url.host:
            raise ValueError("a file URL must have the form file:///absolute/path")
        return url
