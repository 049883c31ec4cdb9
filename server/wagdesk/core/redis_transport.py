"""Celery's Redis transport, changed so that a busy worker survives the loss of Redis.

After a lost connection, Celery 5.7 still acknowledges or requeues its running tasks on the discarded channel.
Kombu raises AttributeError there, which ends the worker, whereas a connection error is only logged.
"""

from typing import Any

from kombu.transport import redis
from redis.exceptions import ConnectionError as RedisConnectionError


class RedisChannel(redis.Channel):
    def conn_or_acquire(self, client: Any = None) -> Any:
        if self.connection is None or self.connection.client is None:
            raise RedisConnectionError("The channel's connection has been discarded")
        return super().conn_or_acquire(client)


class RedisTransport(redis.Transport):
    Channel = RedisChannel
