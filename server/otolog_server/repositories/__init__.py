"""SQL statements. No function in this package commits."""
