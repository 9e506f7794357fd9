"""Business rules and transaction boundaries."""
