"""The production entry point: `python -m festoon`."""

from festoon.production import run_production_server

if __name__ == "__main__":
    run_production_server()
