"""Development entry point, stand-ins and demo data. The `aangan` package imports none of it."""
