import gc
import logging

import uvicorn

from plantroom import limits
from plantroom.app import create_app
from plantroom.settings import Settings

logger = logging.getLogger(__name__)

SHUTDOWN_TIMEOUT_SECONDS = 30


def run_api(settings: Settings, *, host: str, port: int) -> None:
    """Serve until SIGTERM or SIGINT, then finish the requests in progress."""
    logger.info("starting the API", extra={"host": host, "port": port})
    app = create_app(settings)
    # Each full garbage collection would otherwise traverse every module, model and schema.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        workers=1,
        log_config=None,
        access_log=False,
        server_header=False,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        ws_max_size=limits.MAX_ANONYMOUS_BODY_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
