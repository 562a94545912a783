"""The CLI with a limit on file size, until SIGUSR1 lifts it.

A write past the limit fails halfway with an OSError, as on a full disk, and needs no mount.
"""

import resource
import signal

from plantroom.cli import cli

MAX_FILE_BYTES = 200_000

if __name__ == "__main__":
    original_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_FILE_BYTES, original_limits[1]))
    signal.signal(
        signal.SIGUSR1, lambda *_: resource.setrlimit(resource.RLIMIT_FSIZE, original_limits)
    )
    cli()
