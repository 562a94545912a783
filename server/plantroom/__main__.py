from plantroom.cli import cli

cli(prog_name="python -m plantroom")
