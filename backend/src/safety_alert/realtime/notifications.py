from safety_alert.realtime.router import SocketRouter

router = SocketRouter()
