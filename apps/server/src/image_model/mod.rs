//! Client for the OpenAI-compatible Images protocol.
