import { Decoder, Encoder, type Packet, PacketType } from 'socket.io-parser';

/** The acknowledgement of `confirm-action`, the only one that the server asks for. */
export interface Confirmation {
  confirmed: boolean;
}

/**
 * The Redis adapter encodes an acknowledgement recursively and outside any `try` block, so a deeply
 * nested one would end the process with a stack overflow.
 */
function normalizeAcknowledgement(packet: Packet): void {
  if (packet.type === PacketType.ACK) {
    packet.data = [{ confirmed: packet.data?.[0]?.confirmed === true } satisfies Confirmation];
  }
}

class NormalizingDecoder extends Decoder {
  constructor() {
    super();
    this.on('decoded', normalizeAcknowledgement);
  }
}

export const parser = { Encoder, Decoder: NormalizingDecoder };
