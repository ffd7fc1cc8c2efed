from aangan.cli import run_cli

run_cli()
