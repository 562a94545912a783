"""Run `create-company` for each JSON list of options on standard input.

One process serves many tests, because importing the server takes seconds.
"""

import json
import sys

from plantroom.cli import cli

for line in sys.stdin:
    cli(["create-company", *json.loads(line)], standalone_mode=False)
