export default function stopServer() {
  return globalThis.tto.stop();
}
