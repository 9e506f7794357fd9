"""HTTP routes. They translate requests into service calls."""
