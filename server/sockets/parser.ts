import { Decoder, Encoder, type Packet, PacketType } from 'socket.io-parser';

/** The acknowledgement of `confirm-action`, the only one that the server asks for. */
export interface Confirmation {
  confirmed: boolean;
}

/**
 * Socket.IO spreads a packet's arguments onto the call stack, and the Redis adapter encodes an
 * acknowledgement recursively. A packet within the size limit can overflow the stack in both,
 * outside any `try` block, so this keeps only what the protocol uses.
 */
function trimPacket(packet: Packet): void {
  if (packet.type === PacketType.EVENT) {
    const [event, payload] = packet.data ?? [];
    packet.data = [event, payload];
  } else if (packet.type === PacketType.ACK) {
    packet.data = [{ confirmed: packet.data?.[0]?.confirmed === true } satisfies Confirmation];
  }
}

class TrimmingDecoder extends Decoder {
  constructor() {
    super();
    this.on('decoded', trimPacket);
  }
}

export const parser = { Encoder, Decoder: TrimmingDecoder };
