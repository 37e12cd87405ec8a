import { once } from 'node:events';
import net from 'node:net';

/** A relay between the app and the backend, so that a test can cut real connections. */
export async function openAirwaves(backendUrl) {
  const { hostname, port } = new URL(backendUrl);
  const sockets = new Set();
  let cut = false;
  let doomedRequest = null;
  let doomsAll = false;
  let hold = null;
  let impostor = null;
  const requests = [];

  const server = net.createServer(phoneSide => {
    if (cut) return phoneSide.destroy();
    const serverSide = net.connect(port, hostname);
    let losesReply = false;
    phoneSide.on('data', bytes => {
      const [line] =
        /^[A-Z]+ \/\S*/.exec(bytes.toString('latin1', 0, 2000)) ?? [];
      if (line) requests.push(line);
      if (impostor && line?.match(impostor.request))
        return phoneSide.end(impostor.reply);
      if (doomedRequest && line?.startsWith(doomedRequest))
        [losesReply, doomedRequest] = [true, doomsAll ? doomedRequest : null];
      if (hold && line?.startsWith(hold.request)) {
        hold.socket = serverSide.pause();
        hold = null;
      }
      serverSide.write(bytes);
    });
    serverSide.on('data', bytes =>
      losesReply ? phoneSide.destroy() : phoneSide.write(bytes),
    );
    for (const [socket, other] of [
      [phoneSide, serverSide],
      [serverSide, phoneSide],
    ]) {
      sockets.add(socket);
      socket.setNoDelay().on('error', () => other.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        other.end();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Each request so far, as "GET /path?query". */
    requests,
    setCut(value) {
      cut = value;
      if (cut) dropConnections();
    },
    /** The next request that starts so, such as "POST /reports", is served but its reply is lost. With `always`, every one. */
    loseReplyTo(request, { always = false } = {}) {
      [doomedRequest, doomsAll] = [request, always];
    },
    /** Answers each request that matches in the backend's place, as a Wi-Fi portal does. Returns the function that ends it. */
    answerInstead(request, { status = 200, type = 'text/html', body }) {
      const head = `HTTP/1.1 ${status} Answered\r\nContent-Type: ${type}\r\nConnection: close`;
      impostor = { request, reply: `${head}\r\n\r\n${body}` };
      return () => (impostor = null);
    },
    /** The reply to the next request that starts so waits until the returned function is called. */
    holdReplyTo(request) {
      const held = (hold = { request });
      return () => held.socket.resume();
    },
    close() {
      server.close();
      dropConnections();
    },
  };
}
