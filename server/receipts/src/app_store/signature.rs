//! JSON Web Signatures whose `x5c` header holds the signer's certificate chain.

use std::{fmt::Display, time::Duration};

use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rustls_pki_types::{CertificateDer, TrustAnchor, UnixTime};
use serde::{Deserialize, de::DeserializeOwned};
use webpki::{ALL_VERIFICATION_ALGS, EndEntityCert, KeyUsage};
use x509_parser::{certificate::X509Certificate, parse_x509_certificate};

use crate::{ConfigurationError, ReceiptError};

// Apple's root also certifies developers' keys. These extensions identify the App Store's own.
const RECEIPT_SIGNING_OID: &str = "1.2.840.113635.100.6.11.1";
const DEVELOPER_RELATIONS_OID: &str = "1.2.840.113635.100.6.2.1";

/// id-kp-codeSigning in DER. webpki applies it only to a certificate that lists key purposes.
const CODE_SIGNING_PURPOSE: &[u8] = &[0x2b, 6, 1, 5, 5, 7, 3, 3];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SigningTime {
    /// In milliseconds since the Unix epoch.
    signed_date: u64,
}

pub struct SignatureVerifier {
    trust_anchors: [TrustAnchor<'static>; 1],
    validation: Validation,
}

impl SignatureVerifier {
    pub fn new(root_certificate: &[u8]) -> Result<Self, ConfigurationError> {
        let certificate = CertificateDer::from(root_certificate);
        let trust_anchor = webpki::anchor_from_trusted_cert(&certificate).map_err(|error| {
            ConfigurationError(format!("root_certificate is not in DER format: {error}"))
        })?;
        let mut validation = Validation::new(Algorithm::ES256);
        validation.required_spec_claims.clear();
        Ok(Self {
            trust_anchors: [trust_anchor.to_owned()],
            validation,
        })
    }

    /// Returns the payload of `token` if the App Store signed it.
    pub fn decode_payload<T: DeserializeOwned>(&self, token: &str) -> Result<T, ReceiptError> {
        // A transaction outlives its certificate, so the chain must be valid at the signing time.
        // The signature check below covers that claim.
        let unverified = jsonwebtoken::dangerous::insecure_decode::<SigningTime>(token)
            .map_err(build_signature_error)?;
        let signing_time = Duration::from_millis(unverified.claims.signed_date);
        let chain = unverified.header.x5c_der().map_err(build_signature_error)?;
        let key = self.verify_chain(
            &chain.unwrap_or_default(),
            UnixTime::since_unix_epoch(signing_time),
        )?;
        let verified =
            jsonwebtoken::decode(token, &key, &self.validation).map_err(build_signature_error)?;
        Ok(verified.claims)
    }

    /// Returns the public key of the first certificate. The chain's own root is not trusted.
    fn verify_chain(&self, chain: &[Vec<u8>], time: UnixTime) -> Result<DecodingKey, ReceiptError> {
        let [leaf, intermediate, _root] = chain else {
            let reason = format!("x5c has {} certificates, expected 3", chain.len());
            return Err(build_signature_error(reason));
        };
        let leaf_der = CertificateDer::from(leaf.as_slice());
        let intermediates = [CertificateDer::from(intermediate.as_slice())];
        let end_entity = EndEntityCert::try_from(&leaf_der).map_err(build_signature_error)?;
        let path = end_entity
            .verify_for_usage(
                ALL_VERIFICATION_ALGS,
                &self.trust_anchors,
                &intermediates,
                time,
                KeyUsage::required_if_present(CODE_SIGNING_PURPOSE),
                None,
                None,
            )
            .map_err(build_signature_error)?;
        if path.intermediate_certificates().next().is_none() {
            return Err(build_signature_error("x5c[1] did not issue x5c[0]"));
        }
        parse_certificate(intermediate, DEVELOPER_RELATIONS_OID)?;
        let leaf = parse_certificate(leaf, RECEIPT_SIGNING_OID)?;
        Ok(DecodingKey::from_ec_der(
            &leaf.public_key().subject_public_key.data,
        ))
    }
}

fn parse_certificate<'a>(
    der: &'a [u8],
    required_extension_oid: &str,
) -> Result<X509Certificate<'a>, ReceiptError> {
    let (_, certificate) = parse_x509_certificate(der).map_err(build_signature_error)?;
    let mut extensions = certificate.extensions().iter();
    if !extensions.any(|extension| extension.oid.to_id_string() == required_extension_oid) {
        let reason = format!("a certificate lacks extension {required_extension_oid}");
        return Err(build_signature_error(reason));
    }
    Ok(certificate)
}

fn build_signature_error(cause: impl Display) -> ReceiptError {
    ReceiptError::Invalid(format!("the App Store signature is invalid: {cause}"))
}
