use base64::prelude::*;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384, date_time_ymd,
};
use serde_json::Value;

const DER_NULL: [u8; 2] = [5, 0];

/// A chain with the shape of Apple's: P-384 authorities and a P-256 leaf, valid from 2020 to 2022.
pub struct CertificateAuthority {
    /// Leaf, intermediate and root, in DER format.
    pub chain: [Vec<u8>; 3],
    pub leaf_key: KeyPair,
}

impl CertificateAuthority {
    pub fn create() -> Self {
        Self::create_with(|_, _| {})
    }

    /// `configure` can change the leaf and the intermediate certificate.
    pub fn create_with(configure: fn(&mut CertificateParams, &mut CertificateParams)) -> Self {
        let authority = IsCa::Ca(BasicConstraints::Unconstrained);
        let root = build_params("Root", authority);
        let mut intermediate = build_params("Intermediate", authority);
        add_extension(&mut intermediate, &[1, 2, 840, 113635, 100, 6, 2, 1]);
        let mut leaf = build_params("Leaf", IsCa::ExplicitNoCa);
        add_extension(&mut leaf, &[1, 2, 840, 113635, 100, 6, 11, 1]);
        configure(&mut leaf, &mut intermediate);

        let generate_key = || KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let root = CertifiedIssuer::self_signed(root, generate_key()).unwrap();
        let intermediate = CertifiedIssuer::signed_by(intermediate, generate_key(), &root).unwrap();
        let leaf_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let leaf = leaf.signed_by(&leaf_key, &intermediate).unwrap();
        let chain = [leaf.der(), intermediate.der(), root.der()].map(|der| der.to_vec());
        Self { chain, leaf_key }
    }

    pub fn sign_payload(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            self.chain
                .iter()
                .map(|der| BASE64_STANDARD.encode(der))
                .collect(),
        );
        let key = EncodingKey::from_ec_der(self.leaf_key.serialized_der());
        jsonwebtoken::encode(&header, payload, &key).unwrap()
    }
}

fn build_params(name: &str, is_ca: IsCa) -> CertificateParams {
    let mut params = CertificateParams::default();
    params.distinguished_name.push(DnType::CommonName, name);
    params.is_ca = is_ca;
    params.not_before = date_time_ymd(2020, 1, 1);
    params.not_after = date_time_ymd(2022, 1, 1);
    params
}

fn add_extension(params: &mut CertificateParams, oid: &[u64]) {
    let extension = CustomExtension::from_oid_content(oid, DER_NULL.to_vec());
    params.custom_extensions.push(extension);
}
